import { FIELD_FAULTS, type FieldFaultBody, type FieldFaultCode } from '@/contract/errors';
import { tidyText } from '../comments/text-check';
import { Refusal } from '../http/refusal';

/** A refusal that the console shows beside the field at fault. */
export class FieldFault extends Error {
  readonly body: FieldFaultBody;

  constructor(code: FieldFaultCode, field: string) {
    super(`${field} ${FIELD_FAULTS[code]}`);
    this.body = { code, field, message: this.message };
  }
}

function tidyField(field: string, typed: string, maxLength: number): string {
  try {
    return tidyText(typed, maxLength);
  } catch (error) {
    throw error instanceof Refusal ? new FieldFault('field_too_long', field) : error;
  }
}

export function requiredText(field: string, typed: string, maxLength: number): string {
  const text = tidyField(field, typed, maxLength);
  if (text === '') throw new FieldFault('field_empty', field);
  return text;
}

const oneLine = (typed: string): string => typed.replace(/\s+/g, ' ');

export function requiredLine(field: string, typed: string, maxLength: number): string {
  return requiredText(field, oneLine(typed), maxLength);
}

export function optionalLine(field: string, typed: string, maxLength: number): string {
  return tidyField(field, oneLine(typed), maxLength);
}
