import { OnboardingScreen } from './screens/OnboardingScreen';

export const onboardingScreens = { Onboarding: { component: OnboardingScreen } };
