import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/ActionButton';
import ModalSheet from '../../components/ModalSheet';
import ThemedText from '../../components/ThemedText';
import { useStackNavigation } from '../../navigation';

/** Asks before the screen closes over limits that were typed but not saved. */
export default function UnsavedLimitsSheet({ hasUnsavedLimits }: { hasUnsavedLimits: boolean }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedLimits, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;

  const closeSheet = () => setBlockedAction(null);
  const discardLimits = () => {
    closeSheet();
    navigation.dispatch(blockedAction);
  };

  return (
    <ModalSheet title={t('alerts.unsaved.title')} onClose={closeSheet}>
      <ThemedText color="textMuted">{t('alerts.unsaved.message')}</ThemedText>
      <ActionButton label={t('alerts.unsaved.keep')} onPress={closeSheet} />
      <ActionButton
        appearance="destructive"
        label={t('alerts.unsaved.discard')}
        onPress={discardLimits}
      />
    </ModalSheet>
  );
}
