/* eslint-disable @typescript-eslint/explicit-module-boundary-types -- Drizzle's builder types are meant to be inferred */
import { integer, text, timestamp } from 'drizzle-orm/pg-core';
import { newId } from '../ids';

export const primaryId = () => text().primaryKey().$defaultFn(newId);

/** To the millisecond, as a Date is, so that a cursor names its row exactly. */
export const instant = () => timestamp({ withTimezone: true, precision: 3 });

export const counter = () => integer().notNull().default(0);
