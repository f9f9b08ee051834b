import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import StateMessage from '../components/StateMessage';
import { defineStyles } from '../theme';

export default function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <View style={useStyles().screen}>
      <StateMessage
        icon="alert-circle-outline"
        title={t('common.crashTitle')}
        message={t('common.crashMessage')}
        action={{ label: t('common.retry'), onPress: resetErrorBoundary }}
      />
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: palette.page },
}));
