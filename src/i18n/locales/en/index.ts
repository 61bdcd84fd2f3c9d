import accountTexts from './account.json';
import achievementsTexts from './achievements.json';
import analyticsTexts from './analytics.json';
import authTexts from './auth.json';
import bodyTexts from './body.json';
import chartsTexts from './charts.json';
import commonTexts from './common.json';
import crewsTexts from './crews.json';
import errorsTexts from './errors.json';
import exercisesTexts from './exercises.json';
import exportTexts from './export.json';
import foodTexts from './food.json';
import formCheckTexts from './formCheck.json';
import gymLocationTexts from './gymLocation.json';
import historyTexts from './history.json';
import homeTexts from './home.json';
import importTexts from './import.json';
import jobsTexts from './jobs.json';
import mediaTexts from './media.json';
import onboardingTexts from './onboarding.json';
import partnersTexts from './partners.json';
import photosTexts from './photos.json';
import profileTexts from './profile.json';
import recoveryTexts from './recovery.json';
import routinesTexts from './routines.json';
import settingsTexts from './settings.json';
import socialTexts from './social.json';
import syncTexts from './sync.json';
import systemPromptsTexts from './systemPrompts.json';
import termsTexts from './terms.json';
import workoutTexts from './workout.json';

export default {
  account: accountTexts,
  achievements: achievementsTexts,
  analytics: analyticsTexts,
  auth: authTexts,
  body: bodyTexts,
  charts: chartsTexts,
  common: commonTexts,
  crews: crewsTexts,
  errors: errorsTexts,
  exercises: exercisesTexts,
  export: exportTexts,
  food: foodTexts,
  formCheck: formCheckTexts,
  gymLocation: gymLocationTexts,
  history: historyTexts,
  home: homeTexts,
  import: importTexts,
  jobs: jobsTexts,
  media: mediaTexts,
  onboarding: onboardingTexts,
  partners: partnersTexts,
  photos: photosTexts,
  profile: profileTexts,
  recovery: recoveryTexts,
  routines: routinesTexts,
  settings: settingsTexts,
  social: socialTexts,
  sync: syncTexts,
  systemPrompts: systemPromptsTexts,
  terms: termsTexts,
  workout: workoutTexts,
};
