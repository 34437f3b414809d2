import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo, type ReactElement } from 'react';

import { useAdapters } from '../../src/hooks/useAdapters';
import { useAppDispatch, useAppSelector } from '../../src/hooks/useAppStore';
import { useTheme } from '../../src/hooks/useTheme';
import { synchronizeClock } from '../../src/store/thunks/lifecycle';
import { AboutScreen } from '../details/AboutScreen';
import { DayDetailScreen } from '../details/DayDetailScreen';
import { DeleteAllScreen } from '../details/DeleteAllScreen';
import { SubjectLabelScreen } from '../details/SubjectLabelScreen';
import { ModeChoiceScreen } from '../onboarding/ModeChoiceScreen';
import { PermissionScreen } from '../onboarding/PermissionScreen';
import { SubjectChoiceScreen } from '../onboarding/SubjectChoiceScreen';
import { WelcomeScreen } from '../onboarding/WelcomeScreen';
import type { StackParams } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParams>();

export function RootNavigator(): ReactElement {
  const dispatch = useAppDispatch();
  const { reminderScheduler } = useAdapters();
  const { colors, isDark, isReducedMotion } = useTheme();
  const isOnboarding = useAppSelector((state) => state.diary.isOnboarding);
  const navigation = useNavigationContainerRef<StackParams>();

  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, isDark]);

  useEffect(() => {
    if (isOnboarding) return;
    return reminderScheduler.subscribeToTaps(() => {
      void dispatch(synchronizeClock());
      navigation.navigate('Tabs', { screen: 'Log' }, { pop: true });
    });
  }, [dispatch, isOnboarding, navigation, reminderScheduler]);

  return (
    <NavigationContainer
      ref={navigation}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onStateChange={() => void dispatch(synchronizeClock())}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: isReducedMotion ? 'fade' : 'default' }}
      >
        {isOnboarding ? (
          <>
            <Stack.Screen name="Welcome" component={WelcomeScreen} />
            <Stack.Screen name="ModeChoice" component={ModeChoiceScreen} />
            <Stack.Screen name="SubjectChoice" component={SubjectChoiceScreen} />
            <Stack.Screen name="Permission" component={PermissionScreen} />
          </>
        ) : (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="DayDetail" component={DayDetailScreen} />
            <Stack.Screen name="SubjectLabel" component={SubjectLabelScreen} />
            <Stack.Screen name="DeleteAll" component={DeleteAllScreen} />
            <Stack.Screen name="About" component={AboutScreen} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
