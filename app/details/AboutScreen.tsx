import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../src/components/common/AppText';
import { FeatureList, type Feature } from '../../src/components/common/FeatureList';
import { StackScreen } from '../../src/components/common/StackScreen';
import { Title } from '../../src/components/common/Title';
import { PainScaleList } from '../../src/components/settings/PainScaleList';
import { SettingsSection } from '../../src/components/settings/SettingsGroup';
import { SCALE_NAMES } from '../../src/constants/scales';

const STATEMENTS: Feature[] = [
  {
    icon: 'lock-closed-outline',
    text: 'Your diary stays on this phone. There is no account, and it leaves only when you share it.',
  },
  {
    icon: 'medkit-outline',
    text: 'Tidemark keeps a record and gives no medical advice. If you’re worried, talk to a doctor.',
  },
];

export function AboutScreen(): ReactElement {
  return (
    <StackScreen>
      <View>
        <Title>About Tidemark</Title>
        <AppText color="secondaryText">{`Version ${Constants.expoConfig?.version}`}</AppText>
      </View>
      <FeatureList features={STATEMENTS} />
      <SettingsSection title={SCALE_NAMES.pain}>
        <PainScaleList />
        <AppText variant="secondary" color="secondaryText">
          Also published as the Comparative Pain Scale (Jack Harich, 2002). The descriptions were
          written for this app, which claims no clinical validation or endorsement.
        </AppText>
      </SettingsSection>
    </StackScreen>
  );
}
