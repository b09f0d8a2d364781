import { listOf, object, page, recordProperties } from './fields.js';

export const listResponse = (type) => page({ items: listOf(object(recordProperties(type))) });
