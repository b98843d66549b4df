export type Flag = 0 | 1

export const toFlag = (value: boolean): Flag => (value ? 1 : 0)

/** A value stored as JSON text, which remembers its type. */
export type Json<Value> = string & { readonly value?: Value }

export const toJson = <Value>(value: Value): Json<Value> => JSON.stringify(value)

export const fromJson = <Value>(json: Json<Value>): Value => JSON.parse(json)
