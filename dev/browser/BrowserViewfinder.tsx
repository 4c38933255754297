import type { ReactElement } from 'react';

import type { QrViewfinderProps } from '@/services/qrScanner';

const INPUT_STYLE = { marginTop: 32, padding: 12, fontSize: 16 };

/** Takes the content of a QR code as text. */
export function BrowserViewfinder({ onScan }: QrViewfinderProps): ReactElement {
  return (
    <input
      aria-label="QR code content"
      placeholder="QR code content"
      onChange={({ target }) => onScan(target.value)}
      style={INPUT_STYLE}
    />
  );
}
