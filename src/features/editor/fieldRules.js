import { createFieldRules } from '../../api/formRules';
import { constraints } from '../../api/generated/constraints';

export const EVENT_CONSTRAINTS = constraints.NewEvent;

/** No field is required, because a draft may leave any empty. Publishing checks the rest. */
export const FIELD_RULES = Object.fromEntries(
  Object.entries(EVENT_CONSTRAINTS).map(([name, constraint]) => [
    name,
    createFieldRules(constraint),
  ]),
);
