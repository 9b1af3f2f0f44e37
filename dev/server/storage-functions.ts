import type { SqlConnection, SqlStatement } from '~/platform/sql-connection';
import type { NodePlatform } from '../fakes/node/node-platform';
import { HandleTable } from './handle-table';
import type { StorageFunctions } from './rpc-contract';

const FILE_NAMING_SQL_PATTERN = /\battach\b|\bvacuum\b.*\binto\b/is;

function validateStatement(statement: SqlStatement): SqlStatement {
    if (FILE_NAMING_SQL_PATTERN.test(statement.sql)) throw new Error('ATTACH and VACUUM INTO can name a file outside the data directory');
    return statement;
}

export function createStorageFunctions({ files, secrets, openSqlConnection }: NodePlatform): StorageFunctions {
    const databases = new HandleTable<SqlConnection>();
    return {
        getFileInfo: path => files.getFileInfo(path),
        listFiles: directory => files.listFiles(directory),
        readBytes: (path, offset, byteCount) => files.readBytes(path, offset, byteCount),
        readText: path => files.readText(path),
        writeFile: (path, content) => files.writeFile(path, content),
        appendFile: (path, content) => files.appendFile(path, content),
        copyFile: (sourcePath, destinationPath) => files.copyFile(sourcePath, destinationPath),
        movePath: (sourcePath, destinationPath) => files.movePath(sourcePath, destinationPath),
        deletePath: path => files.deletePath(path),
        computeSha256: path => files.computeSha256(path),
        getFreeBytes: () => files.getFreeBytes(),

        readSecret: key => secrets.readSecret(key),
        writeSecret: (key, value) => secrets.writeSecret(key, value),

        async openDatabase(handle, path) {
            databases.set(handle, await openSqlConnection(path));
        },
        runStatement: (handle, statement) => databases.requireValue(handle).runStatement(validateStatement(statement)),
        runTransaction: (handle, statements) => databases.requireValue(handle).runTransaction(statements.map(validateStatement)),
        closeDatabase: handle => databases.requireValue(handle).close(),
    };
}
