import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { AssessmentHelpScreen } from '@/features/assessment/AssessmentHelpScreen';
import { AssessmentHistoryScreen } from '@/features/assessment/AssessmentHistoryScreen';
import { AssessmentIntroScreen } from '@/features/assessment/AssessmentIntroScreen';
import { AssessmentResultScreen } from '@/features/assessment/AssessmentResultScreen';
import { AssessmentScreen } from '@/features/assessment/AssessmentScreen';
import { DeleteDataScreen } from '@/features/backup/DeleteDataScreen';
import { ExportScreen } from '@/features/backup/ExportScreen';
import { ImportScreen } from '@/features/backup/ImportScreen';
import { CheckInResultScreen } from '@/features/check-in/CheckInResultScreen';
import { CheckInScreen } from '@/features/check-in/CheckInScreen';
import { CrisisScreen } from '@/features/crisis/CrisisScreen';
import { SupportContactScreen } from '@/features/crisis/SupportContactScreen';
import { BreathingScreen } from '@/features/exercises/BreathingScreen';
import { SelfCompassionScreen } from '@/features/exercises/SelfCompassionScreen';
import { HelpRequestScreen } from '@/features/help-request/HelpRequestScreen';
import { HistoryScreen } from '@/features/history/HistoryScreen';
import { WelcomeScreen } from '@/features/onboarding/WelcomeScreen';
import { ReportScreen } from '@/features/report/ReportScreen';
import { RestScreen } from '@/features/rest/RestScreen';
import { AttributionScreen } from '@/features/settings/AttributionScreen';
import { DisclaimerScreen } from '@/features/settings/DisclaimerScreen';
import { PrivacyScreen } from '@/features/settings/PrivacyScreen';
import { ProfileScreen } from '@/features/settings/ProfileScreen';
import { YourRecordsScreen } from '@/features/settings/YourRecordsScreen';
import { PaywallScreen } from '@/features/subscription/PaywallScreen';
import { StartTrialScreen } from '@/features/subscription/StartTrialScreen';
import { SubscriptionScreen } from '@/features/subscription/SubscriptionScreen';
import { ThoughtRecordEditorScreen } from '@/features/thought-records/ThoughtRecordEditorScreen';
import { ThoughtRecordListScreen } from '@/features/thought-records/ThoughtRecordListScreen';
import { ThoughtRecordScreen } from '@/features/thought-records/ThoughtRecordScreen';
import { useOnboardingStage } from '@/state/onboarding';
import { NewRecordAccessGate } from './AccessGate';
import { BackgroundTasks } from './BackgroundTasks';
import { NightLayout } from './layouts';
import { Tabs } from './Tabs';

interface LayoutProps {
  route: { params?: object };
  children: ReactElement;
}

function useIsAtWelcome(): boolean {
  return useOnboardingStage() === 'welcome';
}

function useIsAtTrialOffer(): boolean {
  return useOnboardingStage() === 'trial';
}

function useIsOnboarded(): boolean {
  return useOnboardingStage() === 'complete';
}

function renderAtNight({ children }: LayoutProps): ReactElement {
  return <NightLayout>{children}</NightLayout>;
}

/** A route with an `id` opens the user's own record, which is free. */
function renderGatedIfNew({ route, children }: LayoutProps): ReactElement {
  return route.params && 'id' in route.params ? (
    children
  ) : (
    <NewRecordAccessGate>{children}</NewRecordAccessGate>
  );
}

export const RootStack = createNativeStackNavigator({
  // Every screen is a card, because iOS draws a modal above the app lock. The full-screen back
  // gesture would take horizontal drags from the sliders and the chart.
  screenOptions: { headerShown: false, presentation: 'card', fullScreenGestureEnabled: false },
  // A focused input under the next screen would keep the keyboard open above it.
  screenListeners: { blur: () => Keyboard.dismiss() },
  layout: ({ children }) => (
    <>
      <BackgroundTasks />
      {children}
    </>
  ),
  groups: {
    Welcome: { if: useIsAtWelcome, screens: { Welcome: WelcomeScreen } },
    TrialOffer: { if: useIsAtTrialOffer, screens: { StartTrial: StartTrialScreen } },
    Main: {
      if: useIsOnboarded,
      screens: {
        Tabs,
        CheckIn: CheckInScreen,
        CheckInResult: CheckInResultScreen,
        Rest: { screen: RestScreen, layout: renderAtNight },
        History: HistoryScreen,
        AssessmentIntro: { screen: AssessmentIntroScreen, layout: renderGatedIfNew },
        Assessment: { screen: AssessmentScreen, layout: renderGatedIfNew },
        AssessmentResult: AssessmentResultScreen,
        AssessmentHelp: AssessmentHelpScreen,
        AssessmentHistory: AssessmentHistoryScreen,
        ThoughtRecordList: ThoughtRecordListScreen,
        ThoughtRecordEditor: { screen: ThoughtRecordEditorScreen, layout: renderGatedIfNew },
        ThoughtRecord: ThoughtRecordScreen,
        Breathing: { screen: BreathingScreen, layout: renderAtNight },
        SelfCompassion: SelfCompassionScreen,
        HelpRequest: HelpRequestScreen,
        Report: ReportScreen,
        Paywall: PaywallScreen,
        Subscription: SubscriptionScreen,
        Profile: ProfileScreen,
        YourRecords: YourRecordsScreen,
        Export: ExportScreen,
        DeleteData: DeleteDataScreen,
        Disclaimer: DisclaimerScreen,
        Attribution: AttributionScreen,
      },
    },
    Always: {
      screens: {
        Crisis: CrisisScreen,
        SupportContact: SupportContactScreen,
        Import: ImportScreen,
        Privacy: PrivacyScreen,
      },
    },
  },
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  interface RootNavigator extends RootStackType {}
}
