export const DATABASE_NAME = 'feng-shui-fortune.db';
export const SESSION_KEY = 'session';
