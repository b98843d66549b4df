/** Keeps the first `count` of very many items in some order, without holding or sorting them all. */
export class Leaders<Item> {
  private kept: Item[] = []
  private last: Item | undefined

  constructor(
    private readonly count: number,
    private readonly compare: (a: Item, b: Item) => number,
  ) {}

  add(item: Item) {
    if (this.last !== undefined && this.compare(item, this.last) >= 0) return
    if (this.kept.push(item) >= 2 * this.count) this.last = this.inOrder().at(-1)
  }

  inOrder() {
    return (this.kept = this.kept.sort(this.compare).slice(0, this.count))
  }
}
