import dayjs from 'dayjs';
import { range } from 'es-toolkit';
import { useState } from 'react';

/** Stands in for the inline calendar of iOS. Each day's accessible name is its `YYYY-MM-DD` date. */
function Calendar({ value, minDate, maxDate, language, onChange }) {
  const [month, setMonth] = useState(() => dayjs(value).startOf('month'));
  const dates = range(month.daysInMonth()).map(index =>
    month.add(index, 'day').format('YYYY-MM-DD'),
  );
  return (
    <div className="calendar">
      <h2>
        {month
          .toDate()
          .toLocaleDateString(language, { year: 'numeric', month: 'long' })}
      </h2>
      <button
        aria-label="Previous month"
        disabled={dates[0] <= minDate}
        onClick={() => setMonth(month.subtract(1, 'month'))}
      >
        ‹
      </button>
      <button
        aria-label="Next month"
        disabled={dates.at(-1) >= maxDate}
        onClick={() => setMonth(month.add(1, 'month'))}
      >
        ›
      </button>
      {range(7).map(weekday => (
        <small key={weekday}>{month.day(weekday).format('ddd')}</small>
      ))}
      {range(month.day()).map(index => (
        <span key={index} />
      ))}
      {dates.map((date, index) => (
        <button
          key={date}
          aria-label={date}
          aria-pressed={date === value}
          disabled={date < minDate || date > maxDate}
          onClick={() => onChange(date)}
        >
          {index + 1}
        </button>
      ))}
    </div>
  );
}

export const datePicker = { Calendar };
