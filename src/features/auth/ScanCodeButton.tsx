import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner, Button, Column, useExplainPermission } from '@/components';
import { useAdapters } from '@/context/runtime';
import { brandColors, createStyles, radius, sizes, spacing } from '@/theme';

import { parseInvitationLink } from './invitationCode';

type ScanProps = { onScan(code: string): void };

function ScannerModal({ onScan, onClose }: ScanProps & { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { Viewfinder } = useAdapters().qrScanner;
  const [isForeignCode, setIsForeignCode] = useState(false);
  const hasResultRef = useRef(false);
  const safeArea = { paddingBottom: useSafeAreaInsets().bottom + spacing.lg };

  function handleScan(content: string): void {
    const code = parseInvitationLink(content);
    setIsForeignCode(code === null);
    if (code !== null && !hasResultRef.current) {
      hasResultRef.current = true;
      onClose();
      onScan(code);
    }
  }

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('auth.scanCode')}
      onRequestClose={onClose}
    >
      <Column fill gap="md" style={[styles.scanner, safeArea]}>
        <Viewfinder onScan={handleScan} />
        <Column fill align="center" justify="center" style={styles.overlay}>
          <View style={styles.frame} />
        </Column>
        <Banner
          icon="qr-code"
          tone={isForeignCode ? 'warning' : 'primary'}
          message={t(isForeignCode ? 'auth.scanForeignCode' : 'auth.scanHint')}
        />
        <Button label={t('common.cancel')} onPress={onClose} />
      </Column>
    </Modal>
  );
}

export function ScanCodeButton({ onScan }: ScanProps): ReactElement {
  const { t } = useTranslation();
  const { qrScanner } = useAdapters();
  const explainPermission = useExplainPermission();
  const [isScanning, setIsScanning] = useState(false);

  async function startScanning(): Promise<void> {
    if (await qrScanner.requestPermission()) {
      setIsScanning(true);
    } else {
      await explainPermission('camera');
    }
  }

  return (
    <>
      <Button
        variant="outline"
        icon="qr-code-outline"
        label={t('auth.scanCode')}
        onPress={startScanning}
      />
      {isScanning && <ScannerModal onScan={onScan} onClose={() => setIsScanning(false)} />}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scanner: { paddingHorizontal: sizes.gutter, backgroundColor: colors.photoBackdrop },
  overlay: { pointerEvents: 'none' },
  frame: {
    width: 240,
    height: 240,
    borderRadius: radius.dialog,
    borderWidth: 3,
    borderColor: brandColors.yellow,
  },
}));
