import { Dimensions, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { usePalette, type ColorToken } from '@/theme';
import { TITLE_GROWTH_PER_POINT } from '@/theme/title-growth';
import { classes } from './classes';

const variants = {
  display: 'font-title text-display',
  title: 'font-title text-title',
  heading: 'font-action text-heading',
  action: 'font-action text-body',
  input: 'font-text text-input',
  body: 'font-text text-body',
  strong: 'font-strong text-body',
  small: 'font-text text-small',
  label: 'font-strong text-small',
  caption: 'font-text text-caption',
  badge: 'font-strong text-caption',
  overline: 'font-strong text-caption uppercase tracking-[0.8px]',
  tab: 'font-strong text-tab',
  hand: 'font-hand text-hand',
};

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof variants;
  color?: ColorToken;
  /** Makes it a heading for screen readers. A screen's title is level 1. */
  level?: 1 | 2 | 3;
}

export function Text({ variant = 'body', color = 'ink', level, className, style, ...props }: TextProps) {
  const palette = usePalette();
  const isTitle = variant === 'display' || variant === 'title';
  return (
    <NativeText
      role={level && 'heading'}
      aria-level={level}
      maxFontSizeMultiplier={isTitle ? Dimensions.get('window').width * TITLE_GROWTH_PER_POINT : undefined}
      className={classes('max-w-full', variants[variant], className)}
      style={[{ color: palette[color] }, style]}
      {...props}
    />
  );
}
