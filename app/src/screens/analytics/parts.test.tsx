import { useInfiniteQuery, QueryClient, QueryClientProvider } from '@tanstack/react-query'
import { act, render, screen } from '@testing-library/react-native'
import { Text } from '../../components/ui'
import { expectText, press } from '../../testing/user'
import { ShortList } from './parts'

test('“Show more” lets a refresh finish, then adds the next page', async () => {
  const queries = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } })
  let firstPage = Promise.resolve('old')
  function List() {
    const query = useInfiniteQuery({
      queryKey: ['rows'],
      queryFn: ({ pageParam }) => (pageParam === 0 ? firstPage : 'second'),
      initialPageParam: 0,
      getNextPageParam: (_page, pages) => (pages.length < 2 ? 1 : null),
    })
    return (
      <>
        {query.isRefetching && <Text>Refreshing</Text>}
        <ShortList items={query.data?.pages ?? []} moreLabel="Show more rows" pages={query}>
          {(row) => <Text key={row}>{row}</Text>}
        </ShortList>
      </>
    )
  }
  render(
    <QueryClientProvider client={queries}>
      <List />
    </QueryClientProvider>,
  )
  await expectText('old')
  let finishRefresh
  firstPage = new Promise((resolve) => (finishRefresh = resolve))
  act(() => void queries.invalidateQueries())
  await expectText('Refreshing')

  await press('Show more rows')
  await act(async () => finishRefresh('fresh'))

  await expectText('second')
  expect(screen.queryByText('fresh')).not.toBeNull()
})
