// Lays out what pdfData.ts hands over. Users' text arrives as JSON strings, which Typst never reads as markup.
#let report = json(bytes(sys.inputs.report))
#let fonts = json(bytes(sys.inputs.fonts)).map(font => if "covers" in font { font + (covers: regex(font.covers)) } else { font })

#let ink(name) = rgb(report.ink.at(name))
#let tone(name) = (ink: rgb(report.tones.at(name).ink), tint: rgb(report.tones.at(name).tint))
#let faint = text.with(fill: ink("faint"))
#let bold = text.with(weight: "bold")
// A line may break at any space, but one of no width at all is dropped.
#let words(value) = if type(value) == str { value } else if type(value) == array { value.map(text).join(h(0.001pt)) } else {
  text(dir: if value.rtl { rtl } else { ltr }, words(value.words))
}
#let prose(paragraphs) = for paragraph in paragraphs {
  set text(dir: if paragraph.rtl { rtl } else { ltr })
  if paragraph.words == "" { v(0.8em) } else { par(words(paragraph.words)) }
}

#set document(title: report.name)
#set text(font: fonts, fallback: false, stretch: 87.5%, size: 10pt, fill: ink("text"))
#set text(top-edge: 0.8em, bottom-edge: -0.2em, ligatures: false, overhang: false)
#set par(leading: 0.4em, spacing: 0.45em)
#set page(paper: "a4", margin: (rest: 40pt, bottom: 54pt), footer: faint(size: 8pt, grid(
  columns: (1fr, 80pt),
  align: (left, right),
  words(report.caption), context [Page #here().page() of #counter(page).final().first()],
)))
#show heading: it => block(above: 18pt, below: 7pt, sticky: true, bold(size: 13pt, it.body))

#let ruled-table((columns, cells, totals)) = table(
  columns: columns.map(column => column.share * 100%),
  align: columns.map(column => if column.at("isNumeric", default: false) { right } else { left }),
  inset: 4pt,
  stroke: (bottom: 0.5pt + ink("rule"), rest: none),
  table.header(..columns.map(column => table.cell(fill: ink("tint"), bold(column.name)))),
  ..cells.map(cell => if type(cell) == str { cell } else { words(cell) }),
  ..totals.map(cell => bold(words(cell))),
)

#let picture((uri, caption)) = block(breakable: false, layout(room => {
  let photo = image(uri, width: room.width)
  if measure(photo).height > 210pt { photo = image(uri, height: 210pt) }
  stack(spacing: 3pt, photo, faint(size: 8pt, caption))
}))

#let issue-card(issue) = {
  let colours = tone(issue.tone)
  block(width: 100%, above: 10pt, inset: (left: 9pt, y: 2pt), stroke: (left: 2.5pt + colours.ink), {
    block(width: 100%, below: 4pt, sticky: true, bold(size: 11pt, prose(issue.title)))
    block(spacing: 5pt, sticky: issue.description.len() > 0, text(fill: colours.ink, {
      if "state" in issue {
        let word = bold(size: 8pt, fill: white, upper(issue.state.text))
        box(fill: tone(issue.state.tone).ink, inset: (x: 4pt), outset: (y: 2pt), radius: 2pt, word)
        h(6pt)
      }
      issue.grading
    }))
    prose(issue.description)
    for action in issue.actions {
      block(above: 7pt, below: 3pt, sticky: true, faint(size: 8pt, weight: "bold", action.label))
      prose(action.value)
    }
    for remark in issue.remarks { par(faint(remark)) }
    if issue.pictures.len() > 0 {
      block(above: 7pt, grid(columns: (1fr, 1fr), gutter: 8pt, ..issue.pictures.map(picture)))
    }
  })
}

#if report.company != "" { block(below: 6pt, faint(size: 12pt, weight: "bold", words(report.company))) }
#block(below: 10pt, bold(size: 22pt, report.title))
#for (place, banner) in report.banners.enumerate() {
  let colours = tone(banner.tone)
  set text(size: 12pt, weight: "bold") if place == 0
  block(width: 100%, spacing: 5pt, inset: 7pt, radius: 4pt, fill: colours.tint, text(fill: colours.ink, words(banner.words)))
}
#block(above: 10pt, grid(
  columns: (1fr, auto),
  gutter: 12pt,
  grid(
    columns: (58pt, 1fr),
    align: left,
    row-gutter: 0.45em,
    ..report.facts.map(fact => (faint(fact.label), bold(words(fact.value)))).flatten(),
  ),
  grid(
    columns: (auto, auto),
    align: right,
    column-gutter: 20pt,
    row-gutter: 12pt,
    ..report.figures.map(figure => stack(spacing: 3pt, bold(size: 18pt, figure.value), faint(figure.label))),
  ),
))

#for section in report.sections {
  heading(section.heading)
  if "table" in section {
    block(breakable: not section.isShort, ruled-table(section.table))
  } else if "issues" in section {
    for issue in section.issues { issue-card(issue) }
  } else {
    prose(section.text)
  }
}
