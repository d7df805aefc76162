/** @jest-environment node */
import { readFileSync } from 'node:fs';

import { parse } from 'yaml';

import type { TextRule } from '@/lib/utils/validation';

import { textRules } from '../textRules';

const { components, paths } = parse(readFileSync('server/api/openapi.yaml', 'utf8'));
const getProperties = (schemaName: string) => components.schemas[schemaName].properties;

const schemasByRule: Record<keyof typeof textRules, TextRule> = {
  displayName: getProperties('UserInput').displayName,
  ratingText: getProperties('RatingInput').text,
  photoCaption:
    paths['/photos'].post.requestBody.content['multipart/form-data'].schema.properties.caption,
  clubName: getProperties('ClubInput').name,
  clubAddress: getProperties('ClubInput').address,
  clubWebsite: getProperties('ClubInput').website,
  eventTitle: getProperties('EventInput').title,
  eventDescription: getProperties('EventInput').description,
  claimNote: getProperties('ClaimInput').note,
  reason: getProperties('ReasonInput').reason,
  searchQuery: components.parameters.Query.schema,
};

test.each(Object.entries(schemasByRule))(
  'the lengths of %s are those of the contract',
  (name, schema) => {
    const rule: TextRule = textRules[name as keyof typeof textRules];

    expect([rule.minLength, rule.maxLength]).toEqual([schema.minLength, schema.maxLength]);
  },
);
