export interface LivePositionTables {}
