import type {
  DocumentData,
  DocumentReference,
  Firestore,
  Query,
  Transaction,
} from 'firebase-admin/firestore';
import type { Backend } from './Backend';

type DocumentsOf<References> = {
  -readonly [
    Index in keyof References
  ]: References[Index] extends DocumentReference<infer Data>
    ? Data | undefined
    : never;
};

/**
 * A Firestore transaction whose writes are deferred to its end, so that steps
 * which each read and write can be composed. Reads never see deferred writes.
 */
export class UnitOfWork {
  private readonly writes: (() => void)[] = [];

  private constructor(
    readonly db: Firestore,
    /** The time at the start of this attempt. */
    readonly nowMs: number,
    private readonly transaction: Transaction,
  ) {}

  /** Runs `operation` atomically, repeating it after contention. */
  static run<Result>(
    { db, clock }: Pick<Backend, 'db' | 'clock'>,
    operation: (unit: UnitOfWork) => Promise<Result>,
  ): Promise<Result> {
    return db.runTransaction(async (transaction) => {
      const unit = new UnitOfWork(db, clock.now(), transaction);
      const result = await operation(unit);
      for (const write of unit.writes) write();
      return result;
    });
  }

  async get<Data>(reference: DocumentReference<Data>) {
    return (await this.transaction.get(reference)).data();
  }

  /** Reads `references` in one round trip; a missing document is undefined. */
  async getAll<const References extends readonly DocumentReference<unknown>[]>(
    references: References,
  ): Promise<DocumentsOf<References>> {
    const snapshots =
      references.length > 0 ? await this.transaction.getAll(...references) : [];
    return snapshots.map((snapshot) =>
      snapshot.data(),
    ) as DocumentsOf<References>;
  }

  async query<Data>(query: Query<Data>) {
    return (await this.transaction.get(query)).docs;
  }

  async count(query: Query): Promise<number> {
    return (await this.transaction.get(query.count())).data().count;
  }

  set<Data>(reference: DocumentReference<Data>, data: NoInfer<Data>): void {
    this.writes.push(() => this.transaction.set(reference, data));
  }

  /** The keys of `fields` are dot-separated field paths. */
  update(reference: DocumentReference, fields: DocumentData): void {
    this.writes.push(() => this.transaction.update(reference, fields));
  }

  delete(reference: DocumentReference): void {
    this.writes.push(() => this.transaction.delete(reference));
  }
}
