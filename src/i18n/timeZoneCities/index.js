import es from './es.json';
import ja from './ja.json';

/**
 * The exemplar cities of Unicode CLDR 49 (see LICENSE.txt), by language and IANA time zone.
 * A city that is spelled as in its zone's name is omitted. Hermes has no API for these names.
 */
export default { es, ja };
