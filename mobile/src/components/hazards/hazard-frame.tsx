import { describeHazard, type Hazard } from '@household-care/core/catalog';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Icon, Tappable, Text } from '@/components/ui';
import { HazardLevels } from './hazard-levels';
import { SourceLinks } from './source-links';

function Fact({ label, lines }: { label: string; lines: (string | null)[] }) {
  return (
    <View className="gap-0.5">
      <Text variant="overline" color="inkHint">
        {label}
      </Text>
      <Text variant="small">{lines.filter(Boolean).join(' ')}</Text>
    </View>
  );
}

interface HazardFrameProps {
  hazard: Hazard;
  /** Says whom it concerns, for screen readers. */
  label: string;
  header: ReactNode;
  /** Keeps the advice and sources behind a button, so that a long list can be scanned. */
  folded?: boolean;
  /** The names that the header had no room for. */
  everyone?: string;
  children?: ReactNode;
}

export function HazardFrame({ hazard, label, header, folded, everyone, children }: HazardFrameProps) {
  const { t, i18n } = useTranslation('hazards');
  const [unfolded, setUnfolded] = useState(false);
  const text = describeHazard(hazard, i18n.language);
  const signs = text.signs.length > 0 ? `${text.signs.join(' · ')}${text.signsNote ? '.' : ''}` : null;

  return (
    <Card flush role="group" aria-label={label} className="flex-row">
      {hazard.severity === 'severe' && <View className="w-1 bg-danger-solid" />}
      <View className="flex-1 gap-3 p-4">
        {header}
        <HazardLevels hazard={hazard} />
        <View className="gap-0.5">
          <Text>{text.summary}</Text>
          {text.condition ? (
            <Text variant="small" color="inkQuiet">
              {text.condition}
            </Text>
          ) : null}
        </View>
        {folded && (
          <Tappable
            aria-expanded={unfolded}
            onPress={() => setUnfolded(!unfolded)}
            className="-my-2.5 flex-row items-center gap-1.5"
          >
            <Text variant="label" color="inkQuiet" className="shrink">
              {t('card.details')}
            </Text>
            <Icon name={unfolded ? 'chevron-up' : 'chevron-down'} size={16} color="inkQuiet" />
          </Tappable>
        )}
        {(!folded || unfolded) && (
          <>
            {everyone ? <Fact label={t('card.everyone')} lines={[everyone]} /> : null}
            <Fact label={t('card.signs')} lines={[signs, text.signsNote]} />
            <Fact label={t('card.action')} lines={[text.action]} />
            <View className="-mb-2">
              <Fact label={t('card.sources')} lines={[text.evidenceNote]} />
              <SourceLinks links={text.links} />
            </View>
          </>
        )}
        {children}
      </View>
    </Card>
  );
}
