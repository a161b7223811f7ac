export interface NotificationServerEvents {}
