export const APP_NAME = '풋볼 브리핑';
