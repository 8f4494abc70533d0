export interface BackgroundFetch {}
