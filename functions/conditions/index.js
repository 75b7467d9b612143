export { approveReport } from './approveReport';
export { getForecasts } from './forecasts';
export { dismissReportFlags, hideReport, listFlaggedReports } from './moderation';
