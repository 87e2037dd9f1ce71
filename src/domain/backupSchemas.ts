import * as v from 'valibot';
import { ASSESSMENT_ITEM_COUNT, scoreAssessment, UNANSWERED, type Assessment } from './assessment';
import { checkInInputSchema, RATINGS, type CheckIn } from './checkIn';
import { localDateSchema, type LocalDate } from './localDate';
import {
  DEFAULT_PROFILE_FIELDS,
  MAX_NAME_LENGTH,
  MAX_PHONE_NUMBER_LENGTH,
  RECIPIENT_TYPES,
} from './profile';
import { REST_REASONS, REST_RESPONSES } from './restPermission';
import { calculateStrain, getStrainBand } from './strain';
import { convertBlankToNull, createTextSchema } from './text';
import { findMissingField, thoughtRecordContentSchema } from './thoughtRecord';
import type { Timestamp } from './timestamp';

// The ISO 8601 forms that Date.parse supports. The offset is required: without it the instant
// would depend on the time zone of the importing device.
const DATE_TIME_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)$/;

// SQLite ends a bound string at a NUL character, which could make two ids equal.
const idSchema = v.pipe(v.string(), v.nonEmpty(), v.excludes('\0'));

/** Also accepts a space for the `T`, and an offset without a colon. */
const dateTimeSchema = v.pipe(
  v.string(),
  v.transform((dateTime) => dateTime.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2')),
  v.regex(DATE_TIME_PATTERN),
  v.check(
    (dateTime) =>
      v.is(localDateSchema, getDatePart(dateTime)) && !Number.isNaN(Date.parse(dateTime)),
  ),
);
const timestampSchema = v.pipe(dateTimeSchema, v.transform(normalizeDateTime));

function getDatePart(dateTime: string): LocalDate {
  return dateTime.slice(0, 10);
}

function normalizeDateTime(dateTime: string): Timestamp {
  return new Date(dateTime).toISOString();
}

function createBlankAsNullSchema(maxLength: number): v.GenericSchema<string, string | null> {
  return v.pipe(createTextSchema(maxLength), v.transform(convertBlankToNull));
}

const profileSchema = v.pipe(
  v.object({
    firstName: v.nullish(createBlankAsNullSchema(MAX_NAME_LENGTH), null),
    recipientType: v.nullish(v.picklist(RECIPIENT_TYPES), null),
    disclaimerAcceptedAt: v.nullish(timestampSchema, null),
    reminderEnabled: v.nullish(v.boolean(), DEFAULT_PROFILE_FIELDS.reminderEnabled),
    reminderTime: v.nullish(v.pipe(v.string(), v.isoTime()), DEFAULT_PROFILE_FIELDS.reminderTime),
    supportContactName: v.nullish(createBlankAsNullSchema(MAX_NAME_LENGTH), null),
    supportContactPhone: v.nullish(createBlankAsNullSchema(MAX_PHONE_NUMBER_LENGTH), null),
    hasCaringEnded: v.nullish(v.boolean(), DEFAULT_PROFILE_FIELDS.hasCaringEnded),
    createdAt: timestampSchema,
  }),
  v.forward(
    v.check(
      (profile) => (profile.supportContactName === null) === (profile.supportContactPhone === null),
    ),
    ['supportContactPhone'],
  ),
);

export const checkInSchema = v.pipe(
  v.object({
    id: idSchema,
    localDate: localDateSchema,
    ...checkInInputSchema.entries,
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  }),
  v.transform((fields): CheckIn => {
    const strain = calculateStrain(fields);
    const sittingNote = convertBlankToNull(fields.sittingNote ?? '');
    return { ...fields, sittingNote, strain, band: getStrainBand(strain) };
  }),
);

export const restPermissionSchema = v.object({
  id: idSchema,
  localDate: localDateSchema,
  triggerReason: v.picklist(REST_REASONS),
  response: v.picklist(REST_RESPONSES),
  createdAt: timestampSchema,
});

const assessmentEntries = {
  id: idSchema,
  instrumentId: idSchema,
  startedAt: timestampSchema,
  updatedAt: v.nullish(timestampSchema),
};

function createAnswersSchema(options: readonly number[]): v.GenericSchema<number[]> {
  return v.pipe(v.array(v.picklist(options)), v.length(ASSESSMENT_ITEM_COUNT));
}

export const assessmentSchema = v.pipe(
  v.variant('status', [
    v.object({
      ...assessmentEntries,
      status: v.literal('draft'),
      answers: createAnswersSchema([UNANSWERED, ...RATINGS]),
    }),
    v.object({
      ...assessmentEntries,
      status: v.literal('complete'),
      answers: createAnswersSchema(RATINGS),
      completedAt: dateTimeSchema,
      completedLocalDate: v.nullish(localDateSchema),
    }),
  ]),
  v.transform((fields): Assessment => {
    if (fields.status === 'draft') {
      return { ...fields, updatedAt: fields.updatedAt ?? fields.startedAt };
    }
    const completedAt = normalizeDateTime(fields.completedAt);
    return {
      ...fields,
      ...scoreAssessment(fields.answers),
      updatedAt: fields.updatedAt ?? completedAt,
      completedAt,
      completedLocalDate: fields.completedLocalDate ?? getDatePart(fields.completedAt),
    };
  }),
);

export const thoughtRecordSchema = v.pipe(
  v.object({
    id: idSchema,
    status: v.picklist(['draft', 'complete']),
    ...thoughtRecordContentSchema.entries,
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  }),
  v.forward(
    v.check((record) => record.status === 'draft' || findMissingField(record) === null),
    ['status'],
  ),
);

/** Export version 1 without its header. The records in the lists are validated one at a time. */
export const envelopeSchema = v.object({
  exportedAt: timestampSchema,
  profile: v.nullish(profileSchema, null),
  checkIns: v.array(v.unknown()),
  restPermissions: v.array(v.unknown()),
  assessments: v.array(v.unknown()),
  thoughtRecords: v.array(v.unknown()),
});
