import { join } from 'node:path';
import { readJsonFile, writeJsonFile } from './durable-files';

export interface AdmittedPhone {
    /** SHA-256 of the phone's public key. */
    id: string;
    name: string;
}

export class PhoneRegistry {
    private readonly path: string;
    private phones: AdmittedPhone[];

    constructor(dataDirectory: string) {
        this.path = join(dataDirectory, 'phones.json');
        this.phones = readJsonFile<AdmittedPhone[]>(this.path) ?? [];
    }

    listPhones(): AdmittedPhone[] {
        return this.phones;
    }

    isAdmitted(phoneId: string): boolean {
        return this.phones.some(phone => phone.id === phoneId);
    }

    admitPhone(phone: AdmittedPhone): void {
        this.savePhones([...this.phones.filter(({ id }) => id !== phone.id), phone]);
    }

    removePhone(phoneId: string): void {
        this.savePhones(this.phones.filter(({ id }) => id !== phoneId));
    }

    private savePhones(phones: AdmittedPhone[]): void {
        writeJsonFile(this.path, phones);
        this.phones = phones;
    }
}
