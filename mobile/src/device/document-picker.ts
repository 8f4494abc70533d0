export interface DocumentPicker {}
