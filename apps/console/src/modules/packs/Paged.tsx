import { TablePagination } from '@mui/material';
import { useState, type ReactNode } from 'react';
import { Empty } from '../../ui/Empty.tsx';

const PER_PAGE = 25;

interface PagedProps<Row> {
  rows: Row[];
  empty: string;
  children(page: Row[]): ReactNode;
}

/** Shows a list that came whole, a page at a time. */
export function Paged<Row>({ rows, empty, children }: PagedProps<Row>) {
  const [page, setPage] = useState(0);
  if (rows.length === 0) return <Empty>{empty}</Empty>;
  return (
    <div>
      {children(rows.slice(page * PER_PAGE, (page + 1) * PER_PAGE))}
      <TablePagination
        component="div"
        count={rows.length}
        page={page}
        rowsPerPage={PER_PAGE}
        rowsPerPageOptions={[]}
        onPageChange={(_, next) => setPage(next)}
        labelDisplayedRows={({ from, to, count }) => `${from}–${to} із ${count}`}
        getItemAriaLabel={(type) => (type === 'next' ? 'Наступна сторінка' : 'Попередня сторінка')}
      />
    </div>
  );
}
