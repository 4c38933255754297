import { toTelUrl } from '@/utils/phoneNumbers';
import { emailSchema } from '@/utils/validation';

/** A text and the selected range in it. */
export type TextState = { text: string; start: number; end: number };

type LineStyle = 'heading' | 'bullets' | 'steps' | 'note';

const LINE_STYLES: Record<LineStyle, { pattern: RegExp; getPrefix(index: number): string }> = {
  heading: { pattern: /^#+ /, getPrefix: () => '## ' },
  bullets: { pattern: /^[-*] /, getPrefix: () => '- ' },
  steps: { pattern: /^\d+\. /, getPrefix: (index) => `${index + 1}. ` },
  note: { pattern: /^> /, getPrefix: () => '> ' },
};
const LINE_PREFIX_PATTERN = /^(#+|[-*>]|\d+\.) /;
const LIST_ITEM_PATTERN = /^(?:[-*]|(\d+)\.) (.*)$/;
const WEB_URL_PATTERN = /^https?:\/\/[^\s/:]+\.[^\s.]\S*$/i;
const PHONE_NUMBER_PATTERN = /^\+?[\d\s()/-]{3,}$/;

function findLineStart(text: string, index: number): number {
  return text.slice(0, index).lastIndexOf('\n') + 1;
}

/** Replaces the selection with `before + selected + after`, and selects `selected`. */
function replaceSelection(
  { text, start, end }: TextState,
  before: string,
  selected = '',
  after = '',
): TextState {
  const newStart = start + before.length;
  return {
    text: text.slice(0, start) + before + selected + after + text.slice(end),
    start: newStart,
    end: newStart + selected.length,
  };
}

/** Markdown ignores an emphasis marker that has a space on its inner side. */
function trimSelection({ text, start, end }: TextState): TextState {
  const selected = text.slice(start, end);
  const newStart = end - selected.trimStart().length;
  return { text, start: newStart, end: newStart + selected.trim().length };
}

export function getSelectedText({ text, start, end }: TextState): string {
  return text.slice(start, end).trim();
}

/** Puts `marker` around the selection, or around `placeholder` without one, or removes it. */
export function toggleEmphasis(state: TextState, marker: string, placeholder: string): TextState {
  const { text, start, end } = trimSelection(state);
  const selected = text.slice(start, end);
  if (text.endsWith(marker, start) && text.startsWith(marker, end)) {
    return replaceSelection(
      { text, start: start - marker.length, end: end + marker.length },
      '',
      selected,
    );
  }
  if (!selected.includes('\n') && !LINE_PREFIX_PATTERN.test(selected)) {
    return replaceSelection({ text, start, end }, marker, selected || placeholder, marker);
  }
  // Emphasis cannot span blocks, so each line gets its own markers, after its prefix.
  const lines = selected.split('\n').map((line) => {
    const prefix = LINE_PREFIX_PATTERN.exec(line)?.[0] ?? '';
    const content = line.slice(prefix.length).trim();
    return content === '' ? line : prefix + marker + content + marker;
  });
  return replaceSelection({ text, start, end }, lines.join('\n'));
}

/** Gives the selected lines `style` in place of their current one, or removes it. */
export function toggleLineStyle({ text, start, end }: TextState, style: LineStyle): TextState {
  const { pattern, getPrefix } = LINE_STYLES[style];
  // A selection that ends with a line break does not include the next line.
  const lastIndex = Math.max(start, end - 1);
  const range = {
    text,
    start: findLineStart(text, start),
    end: `${text}\n`.indexOf('\n', lastIndex),
  };
  const lines = text.slice(range.start, range.end).split('\n');
  const isApplied = lines.every((line) => pattern.test(line));
  const contents = lines
    .filter((line) => lines.length === 1 || line.trim() !== '')
    .map((line) => line.replace(LINE_PREFIX_PATTERN, ''));
  const newLines = isApplied ? contents : contents.map((line, index) => getPrefix(index) + line);
  return replaceSelection(range, newLines.join('\n'));
}

/** Inserts a block below the current line, between blank lines, and selects `selected` in it. */
export function insertBlock(
  { text, end }: TextState,
  before: string,
  selected: string,
  after: string,
): TextState {
  const lineEnd = `${text}\n`.indexOf('\n', end);
  const above = text.slice(0, lineEnd).trimEnd();
  const below = text.slice(lineEnd).trimStart();
  const gap = { text, start: above.length, end: text.length - below.length };
  return replaceSelection(gap, (above && '\n\n') + before, selected, `${after}\n\n`);
}

export function insertLink(state: TextState, label: string, url: string): TextState {
  const escapedLabel = label.replace(/[[\]\\]/g, '\\$&');
  const escapedUrl = url.replace(/[()]/g, '\\$&');
  return replaceSelection(trimSelection(state), `[${escapedLabel}](${escapedUrl})`);
}

/**
 * When `newText` adds a line break at the cursor in a list item, starts the next item, or ends the
 * list after an empty one. Returns null for any other change.
 */
export function continueList(state: TextState, newText: string): TextState | null {
  const lineStart = findLineStart(state.text, state.start);
  const item = LIST_ITEM_PATTERN.exec(state.text.slice(lineStart, state.start));
  if (!item || newText !== replaceSelection(state, '\n').text) {
    return null;
  }
  const [, number, content] = item;
  if (content === '') {
    return replaceSelection({ ...state, start: lineStart }, '\n');
  }
  return replaceSelection(state, number === undefined ? '\n- ' : `\n${Number(number) + 1}. `);
}

/** Converts a web address, an e-mail address or a phone number to a URL, and other input to null. */
export function toLinkUrl(input: string): string | null {
  const address = input.trim().replace(/^(mailto|tel):/i, '');
  if (PHONE_NUMBER_PATTERN.test(address)) {
    return toTelUrl(address);
  }
  if (!address.includes('/') && emailSchema.safeParse(address).success) {
    return `mailto:${address}`;
  }
  const url = address.includes('://') ? address : `https://${address}`;
  return WEB_URL_PATTERN.test(url) ? url : null;
}
