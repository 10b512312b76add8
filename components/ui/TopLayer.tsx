/** On a phone, whatever the root draws last is already above the sheets. */
export { Fragment as TopLayer } from 'react';
