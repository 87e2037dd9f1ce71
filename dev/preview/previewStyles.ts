import { proxy, useSnapshot } from 'valtio';
import { TYPOGRAPHY } from '@/ui/tokens';

const settings = proxy({ fontScale: 1 });
const fontScaleStyle = document.createElement('style');

/** Makes a text area grow with its text and drops its focus ring, as on a phone. */
export function installPreviewStyles(): void {
  const inputStyle = document.createElement('style');
  inputStyle.textContent = 'textarea { field-sizing: content } input, textarea { outline: none }';
  document.head.append(inputStyle, fontScaleStyle);
}

/**
 * Imitates the system text size, which react-native-web ignores. `Text` and `TextField` set their
 * font inline, so an attribute selector finds each variant and applies its `maxScale`.
 */
export function setFontScale(fontScale: number): void {
  const rules = Object.values(TYPOGRAPHY).map(({ fontSize, lineHeight, maxScale }) => {
    const scale = Math.min(fontScale, maxScale);
    return `[style*="font-size: ${fontSize}px"][style*="line-height: ${lineHeight}px"] {
        font-size: ${fontSize * scale}px !important;
        line-height: ${lineHeight * scale}px !important;
      }`;
  });
  const inputRule = `input { font-size: ${TYPOGRAPHY.body.fontSize * fontScale}px !important }`;
  fontScaleStyle.textContent = [...rules, inputRule].join('\n');
  settings.fontScale = fontScale;
}

export function useFontScale(): number {
  return useSnapshot(settings).fontScale;
}
