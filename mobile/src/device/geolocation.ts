export interface Geolocation {}
