import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTexts } from '@/i18n/context';
import { commonTexts } from '@/i18n/texts/common';
import { space } from '@/theme/metrics';
import { IconButton } from './Button';
import { Row } from './Stack';
import { Text } from './Text';

export interface HeaderProps {
  /** Text, or a control such as the vehicle switcher. */
  title: ReactNode;
  /** A tab has a large title and no way back. */
  isTab?: boolean;
  actions?: ReactNode;
}

export function Header({ title, isTab, actions }: HeaderProps): ReactNode {
  return (
    <Row gap="xs" style={[styles.header, isTab && styles.tab]}>
      {!isTab && <BackButton />}
      <Row grow style={!actions && styles.alone}>
        {typeof title === 'string' ? (
          <Text role="heading" variant={isTab ? 'title' : 'heading'}>
            {title}
          </Text>
        ) : (
          title
        )}
      </Row>
      {actions}
    </Row>
  );
}

function BackButton(): ReactNode {
  const navigation = useNavigation();
  const { back } = useTexts(commonTexts);
  return <IconButton label={back} glyph={ChevronLeft} onPress={() => navigation.goBack()} />;
}

const styles = StyleSheet.create({
  header: { minHeight: 56, paddingHorizontal: space.xs },
  alone: { paddingRight: space.m },
  tab: { paddingLeft: space.l },
});
