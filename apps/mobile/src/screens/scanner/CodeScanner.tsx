import { useNavigation } from '@react-navigation/native';
import CameraOff from 'lucide-react-native/icons/camera-off';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppBar, Banner, Button, Screen, StateView, Text } from '../../components';
import type { ScanPurpose } from '../../navigation/routes';
import { useServices } from '../../store/useServices';
import { spacing } from '../../theme';
import { readScannedCode, type ScanRejection } from './read-scanned-code';
import { useCameraAccess } from './useCameraAccess';
import { Viewfinder } from './Viewfinder';

interface CodeScannerProps {
  readonly purpose: ScanPurpose['purpose'];
  /** Called at most once for each mount, with the `value` that `readScannedCode` returns. */
  readonly onCode: (value: string) => void;
  /** The user chose to continue without the camera. */
  readonly onFallback: () => void;
}

/** The camera screen. It keeps scanning until it sees a code of the kind that `purpose` needs. */
export function CodeScanner({ purpose, onCode, onFallback }: CodeScannerProps): ReactElement {
  const { t } = useTranslation(['scanner', 'common']);
  const navigation = useNavigation();
  const { Camera } = useServices().platform.qrScanner;
  const camera = useCameraAccess();
  const hasAcceptedCode = useRef(false);
  const [rejection, setRejection] = useState<ScanRejection | null>(null);
  const rejectionMessage = rejection && t(`rejections.${rejection}`);

  const handleScan = (text: string): void => {
    if (hasAcceptedCode.current) return;
    const code = readScannedCode(purpose, text);
    if ('rejection' in code) {
      setRejection(code.rejection);
      return;
    }
    hasAcceptedCode.current = true;
    onCode(code.value);
  };

  const header = <AppBar title={t(`${purpose}.title`)} onBack={navigation.goBack} />;
  const fallback = { label: t(`${purpose}.fallback`), onPress: onFallback };

  if (camera.state === 'denied' || camera.state === 'unavailable') {
    const recoveryAction =
      camera.state === 'denied'
        ? { label: t('denied.openSettings'), onPress: camera.openSettings }
        : { label: t('common:tryAgain'), onPress: camera.retry };
    return (
      <Screen isBrand layout="list" header={header}>
        <StateView
          icon={CameraOff}
          title={t(`${camera.state}.title`)}
          message={t(`${camera.state}.message`)}
        >
          <Button {...fallback} />
          <Button variant="secondary" {...recoveryAction} />
        </StateView>
      </Screen>
    );
  }

  return (
    <Screen
      isBrand
      header={header}
      footer={<Button variant="secondary" {...fallback} />}
      contentStyle={styles.content}
    >
      <Viewfinder>
        {camera.state === 'ready' && (
          <Camera isActive={camera.isActive} onScan={handleScan} onError={camera.reportFailure} />
        )}
      </Viewfinder>
      {rejectionMessage !== null && (
        <Banner isAnnounced icon={CircleAlert} message={rejectionMessage} />
      )}
      <Text color="textSecondary" align="center">
        {camera.state === 'asking' ? t('askingForCamera') : t(`${purpose}.instruction`)}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.xl } });
