// react-native-web gives each View and Text a dozen hooks and a paint layer of its own. Most of a
// screen needs neither, and draws faster as plain elements with the same class names.
import type { CSSProperties } from 'react';
import { StyleSheet } from 'react-native';
import type * as Phone from './elements';

const resolve = StyleSheet as unknown as (styles: unknown[]) => [string, CSSProperties | null];

export const Box: typeof Phone.Box = ({ style, testID, ...rest }: Phone.BoxProps) => {
  const [className, inline] = resolve([styles.box$raw, style]);
  return <div {...rest} data-testid={testID} className={className} style={inline ?? undefined} />;
};

export const Letters: typeof Phone.Letters = (props: Phone.LettersProps) => {
  const { style, testID, numberOfLines = 0, maxFontSizeMultiplier: _, ...rest } = props;
  const [className, inline] = resolve([
    styles.letters$raw,
    numberOfLines === 1 && styles.oneLine,
    numberOfLines > 1 && [styles.someLines, { WebkitLineClamp: numberOfLines }],
    style,
  ]);
  return (
    <div
      aria-level={rest.role === 'heading' ? 1 : undefined}
      {...rest}
      data-testid={testID}
      className={className}
      style={inline ?? undefined}
    />
  );
};

// A name that ends in "$raw" becomes one class, which any other style overrides.
const reset = { border: '0 solid black', boxSizing: 'border-box' };
const rules = {
  box$raw: {
    ...reset,
    display: 'flex',
    flexDirection: 'column',
    flexShrink: 0,
    alignContent: 'flex-start',
    minWidth: 0,
    minHeight: 0,
  },
  letters$raw: {
    ...reset,
    display: 'inline',
    font: '14px System',
    textAlign: 'start',
    unicodeBidi: 'plaintext',
    whiteSpace: 'pre-wrap',
    overflowWrap: 'break-word',
  },
  oneLine: { maxWidth: '100%', overflow: 'hidden', textOverflow: 'ellipsis', whiteSpace: 'nowrap' },
  someLines: {
    maxWidth: '100%',
    overflow: 'clip',
    display: '-webkit-box',
    WebkitBoxOrient: 'vertical',
  },
};
const styles = StyleSheet.create(rules as Record<keyof typeof rules, object>);
