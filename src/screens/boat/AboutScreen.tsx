import type { ReactElement } from 'react';

import { t } from '../../i18n/translate';
import { useServices } from '../../services/services';
import type { Tone } from '../../theme/theme';
import { BrandMark } from '../../ui/BrandMark';
import { Card } from '../../ui/Card';
import { HeroCard } from '../../ui/HeroCard';
import { type IconName, IconTile } from '../../ui/Icon';
import { Column, Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { ScreenScroll, StackScreen } from '../layout/Screen';

const SECTIONS = [
  { name: 'navigation', icon: 'alert-outline', tone: 'warning' },
  { name: 'stays', icon: 'lock-outline', tone: 'success' },
  { name: 'leaves', icon: 'access-point', tone: 'primary' },
  { name: 'credits', icon: 'book-open-outline', tone: 'primary' },
] as const satisfies { name: string; icon: IconName; tone: Tone }[];

export function AboutScreen(): ReactElement {
  const { appVersion } = useServices().system;
  return (
    <StackScreen title={t('about.title')}>
      <ScreenScroll>
        <HeroCard>
          <Row gap="md">
            <BrandMark size={56} />
            <Column fill>
              <Text variant="heading" color="onHero">
                {t('common.appName')}
              </Text>
              <Text color="onHeroVariant">{t('about.version', { version: appVersion })}</Text>
            </Column>
          </Row>
        </HeroCard>
        {SECTIONS.map(({ name, icon, tone }) => (
          <Card key={name}>
            <Row gap="md">
              <IconTile name={icon} tone={tone} />
              <Text role="heading" variant="section">
                {t(`about.${name}.title`)}
              </Text>
            </Row>
            <Text color="onSurfaceVariant">{t(`about.${name}.text`)}</Text>
          </Card>
        ))}
      </ScreenScroll>
    </StackScreen>
  );
}
