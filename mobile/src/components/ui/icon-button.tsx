import type { ColorToken } from '@/theme';
import { classes } from './classes';
import { Icon, type IconName } from './icon';
import { Tappable, type TappableProps } from './tappable';

const variants = {
  plain: { ink: 'ink', fill: '' },
  wash: { ink: 'brandInk', fill: 'bg-brand-wash' },
  solid: { ink: 'onBrand', fill: 'bg-brand-solid' },
} satisfies Record<string, { ink: ColorToken; fill: string }>;

interface IconButtonProps extends Omit<TappableProps, 'children'> {
  icon: IconName;
  label: string;
  variant?: keyof typeof variants;
  color?: ColorToken;
}

export function IconButton({ icon, label, variant = 'plain', color, className, ...props }: IconButtonProps) {
  const { ink, fill } = variants[props.disabled ? 'plain' : variant];
  return (
    <Tappable
      aria-label={label}
      className={classes('h-11 w-11 items-center justify-center rounded-full', fill, className)}
      {...props}
    >
      <Icon name={icon} size={22} color={props.disabled ? 'controlEdge' : (color ?? ink)} />
    </Tappable>
  );
}
