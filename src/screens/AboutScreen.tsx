import { View } from 'react-native';

import { Accordion } from '@/components/ui/Accordion';
import { Card } from '@/components/ui/Card';
import { HeroCard } from '@/components/ui/Hero';
import { Picture } from '@/components/ui/Picture';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { TitleRow } from '@/components/ui/TitleRow';
import { Typography } from '@/components/ui/Typography';
import { IMAGES } from '@/constants/images';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';

import credits from '../../content/licenses/credits.json';

const STATEMENTS = [
  {
    title: 'Private',
    text: 'There are no accounts and no tracking. Records and recordings leave this phone only when you share them.',
  },
  {
    title: 'A computer voice',
    text: 'The models are spoken by a computer voice with a General American accent. An accent is not a disorder.',
  },
  {
    title: 'Not a diagnosis',
    text: 'Fivefinch is built on established methods and has had no clinical trial of its own. It doesn’t replace a speech-language pathologist.',
  },
];

export function AboutScreen() {
  const { tw } = useTheme();
  const { appVersion } = useServices().system;
  return (
    <Screen header={<ScreenHeader title="About and credits" info={{ pageId: 'about' }} />}>
      <ScreenScroll>
        <HeroCard>
          <View style={tw`flex-row items-center gap-4`}>
            <Picture source={IMAGES.finch} size={72} />
            <View style={tw`flex-1`}>
              <Typography variant="tabTitle" tone="on-primary">
                Fivefinch
              </Typography>
              <Typography variant="small" tone="hero-subtle">{`Version ${appVersion}`}</Typography>
            </View>
          </View>
        </HeroCard>
        <Card variant="cream">
          {STATEMENTS.map(({ title, text }) => (
            <View key={title}>
              <Typography variant="bodyStrong">{title}</Typography>
              <Typography variant="small" tone="secondary">
                {text}
              </Typography>
            </View>
          ))}
        </Card>
        <TitleRow title="Credits and licenses" />
        {credits.map(({ name, usedFor, author, license, licenseText }) => (
          <Accordion
            key={name}
            title={name}
            subtitle={`${usedFor}\n${author} · ${license}`}
            text={licenseText}
          />
        ))}
      </ScreenScroll>
    </Screen>
  );
}
