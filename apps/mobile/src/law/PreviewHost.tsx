import { isSignRef } from '@traffic-law/core/ids';
import { useStrings } from '../i18n';
import { Button, Sheet, Stack } from '../ui';
import { closePreview, openRef, usePreviewed } from './previewState';
import { ProvisionText } from './ProvisionText';
import { SignPicture } from './SignPicture';
import { strings } from './strings';
import { useCitation } from './useCitation';

const PARAGRAPHS = 14;

export function PreviewHost() {
  const t = useStrings(strings);
  const citation = useCitation();
  const { target } = usePreviewed();
  if (!target) return null;
  return (
    <Sheet
      key={target}
      title={citation(target)}
      onClose={closePreview}
      footer={
        <Stack padded>
          <Button kind="primary" label={t.open} onPress={() => openRef(target)} />
        </Stack>
      }
    >
      <Stack padded>
        {isSignRef(target) && <SignPicture id={target} size={112} />}
        <ProvisionText target={target} withTitle limit={PARAGRAPHS} />
      </Stack>
    </Sheet>
  );
}
