import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/ActionButton';
import InlineBanner from '../../components/InlineBanner';
import ModalSheet from '../../components/ModalSheet';
import ThemedText from '../../components/ThemedText';
import { describeError } from '../../i18n/names';

type AccountConfirmationSheetProps = {
  title: string;
  detail: string;
  notes: string[];
  confirmLabel: string;
  onConfirm: () => Promise<void>;
  onClose: () => void;
};

/** Closes when `onConfirm` succeeds, and shows the error when it fails. */
export default function AccountConfirmationSheet({
  title,
  detail,
  notes,
  confirmLabel,
  onConfirm,
  onClose,
}: AccountConfirmationSheetProps) {
  const { t } = useTranslation();
  const confirmation = useMutation({ mutationFn: onConfirm, onSuccess: onClose });

  const footer = (
    <>
      {confirmation.error && (
        <InlineBanner tone="error" message={describeError(confirmation.error)} />
      )}
      <ActionButton
        appearance="destructive"
        label={confirmLabel}
        isBusy={confirmation.isPending}
        onPress={() => confirmation.mutate()}
        testID="confirm-account-action"
      />
      <ActionButton appearance="plain" label={t('common.cancel')} onPress={onClose} />
    </>
  );

  return (
    <ModalSheet title={title} onClose={onClose} footer={footer}>
      <ThemedText>{detail}</ThemedText>
      {notes.map((note) => (
        <ThemedText key={note} color="textMuted">
          {note}
        </ThemedText>
      ))}
    </ModalSheet>
  );
}
