import { replaceEqualDeep } from '@tanstack/react-query';
import { memo, type FunctionComponent, type NamedExoticComponent } from 'react';

/** Compares props by value, because an item that moves in its list is read as a new object. */
export function memoizeRow<Props extends object>(
  Row: FunctionComponent<Props>,
): NamedExoticComponent<Props> {
  return memo(Row, (previous, next) => replaceEqualDeep(previous, next) === previous);
}
