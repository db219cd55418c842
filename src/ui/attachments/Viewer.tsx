import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FileText from 'lucide-react-native/icons/file-text';
import ImageOff from 'lucide-react-native/icons/image-off';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { type ReactNode, useState } from 'react';
import { Modal } from 'react-native';
import { useTexts } from '@/i18n/context';
import { attachmentTexts } from '@/i18n/texts/attachments';
import { commonTexts } from '@/i18n/texts/common';
import { Button, IconButton } from '../Button';
import { Columns } from '../Columns';
import { EmptyState } from '../EmptyState';
import { Screen } from '../Screen';
import { Row } from '../Stack';
import { Text } from '../Text';
import { MOST_ZOOM, ZoomableImage } from './ZoomableImage';

export interface Viewable {
  kind: 'photos' | 'receipts';
  /** An address is null where the file is missing. */
  items: { id: string; isPdf: boolean; needsPaper: boolean; address: string | null | undefined }[];
  onRemove: (index: number) => void;
  onMove: (from: number, to: number) => void;
  onOpenPdf: (index: number) => Promise<void>;
}

export function Viewer(
  props: Viewable & { index: number; onShow: (index: number | null) => void },
): ReactNode {
  const { kind, items, index, onShow } = props;
  const texts = useTexts(attachmentTexts);
  const { close } = useTexts(commonTexts);
  const [zoom, setZoom] = useState(1);
  const item = items[index];
  if (!item) return null;
  const title = `${texts.item[kind]} ${texts.of(index + 1, items.length)}`;
  const turn = (step: number): void => {
    setZoom(1);
    if (items[index + step]) onShow(index + step);
  };
  const moveTo = (position: number): void => {
    props.onMove(index, position);
    onShow(position);
  };
  const remove = (): void => {
    props.onRemove(index);
    onShow(null);
  };
  const canMove = kind === 'photos' && index > 0;

  const footer = (
    <>
      <Row spread>
        <IconButton
          label={texts.previous}
          glyph={ChevronLeft}
          disabled={index === 0}
          onPress={() => turn(-1)}
        />
        <IconButton
          label={texts.zoomOut}
          glyph={ZoomOut}
          disabled={zoom === 1}
          onPress={() => setZoom(Math.max(1, zoom / 2))}
        />
        <IconButton
          label={texts.zoomIn}
          glyph={ZoomIn}
          disabled={item.isPdf}
          onPress={() => setZoom(Math.min(MOST_ZOOM, zoom * 2))}
        />
        <IconButton
          label={texts.next}
          glyph={ChevronRight}
          disabled={index === items.length - 1}
          onPress={() => turn(1)}
        />
      </Row>
      <Columns least={100}>
        {canMove && <Button kind="secondary" label={texts.makeFirst} onPress={() => moveTo(0)} />}
        {canMove && index > 1 && (
          <Button kind="secondary" label={texts.moveForward} onPress={() => moveTo(index - 1)} />
        )}
        <Button kind="danger" label={texts.remove} onPress={remove} />
      </Columns>
    </>
  );
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => onShow(null)}
    >
      <Screen fixed wide footer={footer}>
        <Row>
          <IconButton label={close} glyph={X} onPress={() => onShow(null)} />
          <Text role="heading" variant="heading">
            {title}
          </Text>
        </Row>
        {item.address === null ? (
          <EmptyState glyph={ImageOff} title={title} message={texts.missing} />
        ) : item.isPdf ? (
          <EmptyState glyph={FileText} title="PDF">
            <Button label={texts.openPdf} onPress={() => props.onOpenPdf(index)} />
          </EmptyState>
        ) : (
          item.address && (
            <ZoomableImage
              address={item.address}
              label={title}
              needsPaper={item.needsPaper}
              zoom={zoom}
              onZoom={setZoom}
              onSwipe={turn}
            />
          )
        )}
      </Screen>
    </Modal>
  );
}
