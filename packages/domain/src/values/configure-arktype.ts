import { configure } from 'arktype/config';

// By default arktype keeps undeclared keys, which would leak columns into responses and input into tables.
configure({ onUndeclaredKey: 'delete', exactOptionalPropertyTypes: false });
