export interface RideTables {}
