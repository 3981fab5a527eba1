import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import CameraLine from 'react-native-remix-icon/src/icons/CameraLine';
import CameraOffLine from 'react-native-remix-icon/src/icons/CameraOffLine';
import FlashlightFill from 'react-native-remix-icon/src/icons/FlashlightFill';
import FlashlightLine from 'react-native-remix-icon/src/icons/FlashlightLine';
import { ListRow } from '@/components/display/ListRow';
import { Text } from '@/components/display/Text';
import { Banner, BannerActions } from '@/components/feedback/Banner';
import { Button } from '@/components/forms/Button';
import { IconButton } from '@/components/forms/IconButton';
import { TextButton } from '@/components/forms/TextButton';
import { Card } from '@/components/layout/Card';
import { Section } from '@/components/layout/Section';
import { Column } from '@/components/layout/Stack';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { ViewfinderHandle } from '@/services/device/types';
import { useServices } from '@/services/ServicesContext';
import { borderWidth, radius, spacing } from '@/theme/dimensions';
import { createStyleHook } from '@/theme/ThemeContext';
import { usePassScanner } from '../usePassScanner';

interface PassScannerProps {
  onPassNumber(passNo: string): void;
  onClose(): void;
}

/** Part of the form rather than a modal, so that the operator can type at any moment. */
export function PassScanner({ onPassNumber, onClose }: PassScannerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { Viewfinder } = useServices().device.camera;
  const viewfinder = useRef<ViewfinderHandle>(null);
  const scanner = usePassScanner(viewfinder, onPassNumber);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const { status, candidates } = scanner;
  const failureMessage = scanner.failure && t(`etp.scanner.${scanner.failure}`);
  useAnnouncement(failureMessage);
  // Going back closes the camera first, and so does opening another screen.
  usePreventRemove(true, onClose);
  useEffect(() => navigation.addListener('blur', onClose), [navigation, onClose]);

  if (status === 'denied' || status === 'cameraFailed') {
    return (
      <Banner tone="warning" icon={CameraOffLine} message={t(`etp.scanner.${status}`)}>
        <BannerActions>
          {status === 'denied' && (
            <TextButton label={t('common.openSettings')} onPress={() => void Linking.openSettings()} />
          )}
          <TextButton label={t('common.retry')} onPress={scanner.startCamera} />
        </BannerActions>
      </Banner>
    );
  }
  if (status === 'confirming') {
    return (
      <Section title={t('etp.scanner.confirmTitle')}>
        <Text color="textTertiary">{t('etp.scanner.confirmHint')}</Text>
        <Card>
          {candidates?.map((passNo) => (
            <ListRow key={passNo} title={passNo} onPress={() => onPassNumber(passNo)} />
          ))}
        </Card>
        <TextButton label={t('etp.scanner.scanAgain')} onPress={scanner.restartScanner} />
      </Section>
    );
  }
  return (
    <Column>
      <View style={styles.viewport}>
        {status !== 'starting' && (
          <Viewfinder
            ref={viewfinder}
            isTorchOn={isTorchOn}
            onCodeScanned={scanner.handleCode}
            onError={scanner.handleCameraError}
          />
        )}
        <View style={styles.guide} />
        <View style={styles.torch}>
          <IconButton
            icon={isTorchOn ? FlashlightFill : FlashlightLine}
            label={t(isTorchOn ? 'etp.scanner.torchOff' : 'etp.scanner.torchOn')}
            color="onHeader"
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </View>
      </View>
      {failureMessage ? (
        <Banner tone="warning" message={failureMessage} />
      ) : (
        <Text color="textTertiary" align="center">
          {t('etp.scanner.hint')}
        </Text>
      )}
      <Button
        variant="outline"
        isCompact
        icon={CameraLine}
        label={t('etp.scanner.readPhoto')}
        isBusy={status === 'reading'}
        onPress={scanner.readPhoto}
      />
    </Column>
  );
}

const useStyles = createStyleHook((colors) => ({
  viewport: {
    aspectRatio: 4 / 3,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.photoBackdrop,
  },
  guide: {
    position: 'absolute',
    inset: spacing.xxl,
    pointerEvents: 'none',
    borderWidth: borderWidth.focus,
    borderRadius: radius.control,
    borderColor: colors.highlight,
  },
  torch: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    borderRadius: radius.round,
    backgroundColor: colors.header,
  },
}));
