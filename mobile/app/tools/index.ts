export { NewSurveyScreen as NewSurvey } from "./NewSurveyScreen";
export { PeakFinderScreen as PeakFinder } from "./PeakFinderScreen";
export { SurveyScreen as Survey } from "./SurveyScreen";
export { SurveysScreen as Surveys } from "./SurveysScreen";
export { WeatherAlertsScreen as WeatherAlerts } from "./WeatherAlertsScreen";
export { WeatherScreen as Weather } from "./WeatherScreen";
