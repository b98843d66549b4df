import { QueryClient, useInfiniteQuery } from '@tanstack/react-query'
import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { ScrollView } from 'react-native'
import { LongRowList } from './RowList'
import { Text } from './Text'

const SCREEN = { width: 390, height: 800 }
const CONTENT = { width: 390, height: 5000 }

async function showFirstPage(fetchPage) {
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } })
  function TwoPages() {
    const query = useInfiniteQuery(
      {
        queryKey: ['rows'],
        queryFn: ({ pageParam }) => fetchPage(pageParam),
        initialPageParam: 1,
        getNextPageParam: (_rows, pages) => (pages.length < 2 ? 2 : undefined),
      },
      client,
    )
    if (!query.data) return null
    return (
      <LongRowList
        items={query.data.pages}
        keyOf={(row) => row}
        renderRow={(row) => <Text>{row}</Text>}
        header={query.isFetching && <Text>Loading</Text>}
        pages={query}
      />
    )
  }
  render(<TwoPages />)
  await screen.findByText('Page 1')
  return client
}

function scrollToAScreenFromTheEnd() {
  const list = screen.UNSAFE_getByType(ScrollView)
  fireEvent(list, 'contentSizeChange', CONTENT.width, CONTENT.height)
  const contentOffset = { x: 0, y: CONTENT.height - 2 * SCREEN.height }
  fireEvent.scroll(list, {
    nativeEvent: { contentOffset, contentSize: CONTENT, layoutMeasurement: SCREEN },
  })
}

test('the next page comes before the end of the list is in view', async () => {
  await showFirstPage(async (page) => `Page ${page}`)
  expect(screen.queryByText('Page 2')).toBeNull()
  scrollToAScreenFromTheEnd()
  await screen.findByText('Page 2')
})

test('nearing the end during a refresh loses neither the refresh nor the next page', async () => {
  const fetchPage = jest.fn(async (page) => `Page ${page}`)
  const client = await showFirstPage(fetchPage)
  let finishRefresh
  fetchPage.mockReturnValueOnce(new Promise((resolve) => (finishRefresh = resolve)))
  act(() => void client.invalidateQueries())
  await screen.findByText('Loading')

  scrollToAScreenFromTheEnd()
  finishRefresh('Page 1, renamed')
  await screen.findByText('Page 2')
  expect(screen.getByText('Page 1, renamed')).toBeOnTheScreen()
})
