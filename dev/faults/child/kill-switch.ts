import { readdirSync, rmSync, statSync, truncateSync } from 'node:fs';
import { join } from 'node:path';
import type { FileOperation } from '../../fakes/node/node-file-storage';
import type { NodePlatform } from '../../fakes/node/node-platform';
import type { ChildEvent, KillPoint } from '../child-protocol';

const MUTATING_OPERATIONS: FileOperation['name'][] = ['writeFile', 'appendFile', 'copyFile', 'copyExternalFile', 'movePath', 'deletePath'];
const MUTATING_SQL = /^(insert into|delete from|update|pragma wal_checkpoint) ?"?\w*"?/i;
const UUID = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;

function truncateWrite(absolutePath: string, startOffset: number, completedFraction: number): void {
    const writtenByteCount = statSync(absolutePath).size - startOffset;
    truncateSync(absolutePath, startOffset + Math.floor(writtenByteCount * completedFraction));
}

function deleteSomeEntries(absoluteDirectory: string, completedFraction: number): void {
    const names = readdirSync(absoluteDirectory);
    for (const name of names.slice(0, Math.ceil(names.length * completedFraction)))
        rmSync(join(absoluteDirectory, name), { recursive: true });
}

/** Logs each point at which the process can be killed, and sends SIGKILL to it at killPoint. */
export class KillSwitch {
    private occurrenceCount = 0;

    constructor(
        private readonly killPoint: KillPoint | null,
        private readonly logEvent: (event: ChildEvent) => void,
    ) {}

    /** Adds a point before every change to a file, a row or a socket, and inside every file write and directory deletion. */
    instrumentPlatform({ files, recorder, sqlite, tcp }: NodePlatform): void {
        const visitWrite = (name: string, path: string, startOffset: number): void =>
            this.visitPoint(`inside ${name} ${path}`, fraction => truncateWrite(files.getAbsolutePath(path), startOffset, fraction));
        files.afterWrite = ({ name, path }, startOffset) => visitWrite(name, path, startOffset);
        recorder.afterWrite = (partPath, startOffset) => visitWrite('recorder write', partPath, startOffset);

        files.beforeOperation = ({ name, path }) => {
            if (MUTATING_OPERATIONS.includes(name)) this.visitPoint(`before ${name} ${path}`);
            const absolutePath = files.getAbsolutePath(path);
            if (name === 'deletePath' && statSync(absolutePath, { throwIfNoEntry: false })?.isDirectory()) {
                this.visitPoint(`inside deletePath ${path}`, fraction => deleteSomeEntries(absolutePath, fraction));
            }
        };
        sqlite.beforeStatement = ({ sql }) => {
            const [verbAndTable] = MUTATING_SQL.exec(sql) ?? [];
            if (verbAndTable) this.visitPoint(`before ${verbAndTable}`);
        };
        tcp.beforeWrite = () => this.visitPoint('before socket write');
    }

    /** @param interruptOperation Leaves the disk as if the current operation had stopped at completedFraction. */
    visitPoint(description: string, interruptOperation?: (completedFraction: number) => void): void {
        const label = description.replace(UUID, 'ID');
        this.logEvent({ type: 'kill-point', label });
        if (label !== this.killPoint?.label) return;
        this.occurrenceCount++;
        if (this.occurrenceCount < this.killPoint.occurrence) return;
        interruptOperation?.(this.killPoint.completedFraction);
        process.kill(process.pid, 'SIGKILL');
    }
}
