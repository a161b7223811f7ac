export interface StravaTables {}
