import type { Handle } from './rpc-contract';

/** The objects of one kind that the browser refers to by handle. They are kept until the launch ends. */
export class HandleTable<Value> extends Map<Handle, Value> {
    requireValue(handle: Handle): Value {
        const value = this.get(handle);
        if (value === undefined) throw new Error(`No object has handle ${handle}`);
        return value;
    }
}
