import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import ImageOff from 'lucide-react-native/icons/image-off';
import Images from 'lucide-react-native/icons/images';
import { type ReactNode, useState } from 'react';
import { useTexts } from '@/i18n/context';
import { attachmentTexts } from '@/i18n/texts/attachments';
import { commonTexts } from '@/i18n/texts/common';
import { space } from '@/theme/metrics';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Section } from '../Card';
import { Row } from '../Stack';
import { Touchable } from '../Touchable';
import { Thumbnail } from './Thumbnail';
import { type Viewable, Viewer } from './Viewer';

const GLYPHS = { camera: Camera, gallery: Images, file: FileText };
const SOURCES = { photos: ['camera', 'gallery'], receipts: ['camera', 'gallery', 'file'] } as const;
const SIDE = 64;

interface Props extends Viewable {
  problem: { message: string; openSettings?: (() => unknown) | null } | null;
  onAdd: (source: keyof typeof GLYPHS) => Promise<void>;
}

/** A form's photos or receipts. `useAttachments` gives its props. */
export function Attachments({ problem, onAdd, ...viewable }: Props): ReactNode {
  const { kind, items } = viewable;
  const texts = useTexts(attachmentTexts);
  const { openSettings } = useTexts(commonTexts);
  const [shown, setShown] = useState<number | null>(null);
  return (
    <Section
      title={texts.title[kind]}
      note={kind === 'photos' && items.length > 1 ? texts.firstIsCover : undefined}
    >
      {items.length > 0 && (
        <Row wrap>
          {items.map(({ id, isPdf, address }, index) => (
            <Touchable
              key={id}
              aria-label={`${texts.item[kind]} ${index + 1}`}
              onPress={() => setShown(index)}
            >
              <Thumbnail
                address={isPdf ? null : address}
                glyph={address === null ? ImageOff : FileText}
                side={SIDE}
              />
            </Touchable>
          ))}
        </Row>
      )}
      <Row wrap>
        {SOURCES[kind].map((source) => (
          <Button
            key={source}
            kind="secondary"
            label={texts.source[source]}
            glyph={GLYPHS[source]}
            onPress={() => onAdd(source)}
            style={{ flexGrow: 1, paddingHorizontal: space.s }}
          />
        ))}
      </Row>
      {problem && (
        <Banner
          tone="warning"
          message={problem.message}
          {...(problem.openSettings && { action: openSettings, onPress: problem.openSettings })}
        />
      )}
      {shown !== null && <Viewer {...viewable} index={shown} onShow={setShown} />}
    </Section>
  );
}
