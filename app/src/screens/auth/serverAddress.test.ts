import { serverUrlFrom } from './serverAddress'

test.each([
  [' Learn.School.org ', 'https://learn.school.org'],
  ['https://learn.school.org/app/home?x=1', 'https://learn.school.org'],
  ['http://learn.school.org:8080/', 'http://learn.school.org:8080'],
  ['192.168.1.20:3000', 'http://192.168.1.20:3000'],
  ['server.local', 'http://server.local'],
  ['10.school.org', 'https://10.school.org'],
  ['172.32.0.1', 'https://172.32.0.1'],
  ['', null],
  ['my school', null],
  ['amara@school.org', null],
  ['ftp://school.org', null],
])('%j is read as %j', (typed, expected) => {
  expect(serverUrlFrom(typed)).toBe(expected)
})
