import { useState, type ReactElement } from 'react';
import { ReasonForm } from '@/components/shell/ReasonForm';
import { Sheet } from '@/components/ui/Sheet';
import { TextButton } from '@/components/ui/TextButton';
import { TRANSLATION_REPORT } from '@/constants/strings/news';
import { useMemberAction } from '@/hooks/useMemberAction';
import { useOnline } from '@/hooks/useOnline';
import { sendTranslationReport } from '@/lib/api/news';

/** The way to tell the moderators that an item's Korean is wrong. */
export function TranslationReport({ itemId }: { itemId: string }): ReactElement {
  const [open, setOpen] = useState(false);
  const begin = useMemberAction(() => setOpen(true));
  const close = (): void => setOpen(false);
  return (
    <>
      <TextButton
        label={TRANSLATION_REPORT.title}
        icon="flag-o"
        tone="secondary"
        disabled={!useOnline()}
        onPress={() => begin()}
      />
      <Sheet title={TRANSLATION_REPORT.title} visible={open} onClose={close}>
        <ReasonForm
          words={TRANSLATION_REPORT}
          draftKey={`translation:${itemId}`}
          send={(report) => sendTranslationReport(itemId, report)}
          onSent={close}
        />
      </Sheet>
    </>
  );
}
