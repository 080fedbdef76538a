\version "2.24.0"
%% Read before a piece, with -dinclude-settings. Each \score is interpreted and never laid out on pages.
%% DUMP_DIR/rows gets what the engravers made, and DUMP_DIR/N.midi is LilyPond's performance of the Nth printed score.

#(load (string-append (getenv "DUMP_CODE") "/engraver.scm"))
#(use-modules (importer engraver))

#(begin
  (define dump:printed 0)

  (define (dump:midi? definition)
    (eq? 'midi (ly:output-def-lookup definition 'output-def-kind)))

  ;; Music remembers its length, also when what it holds has changed.
  (define (dump:remeasure music)
    (music-map (lambda (part)
                 (when (or (procedure? (ly:music-property part 'length-callback))
                           (ly:duration? (ly:music-property part 'duration)))
                   (set! (ly:music-property part 'length) '())
                   (set! (ly:music-property part 'length) (ly:music-length part)))
                 part)
               music))

  (define (dump:written-out music)
    (dump:remeasure (unfold-repeats '(percent) (ly:music-deep-copy music))))

  (define (dump:with-context definition name changes)
    (ly:output-def-set-variable!
     definition name (ly:context-def-modify (ly:output-def-lookup definition name) (ly:make-context-mod changes)))
    definition)

  (define (dump:engrave music layout)
    (let ((definition (ly:output-def-clone layout)))
      ;; A book would lend the layout its paper's fonts, with which some engravers measure glyphs.
      (module-for-each (lambda (name variable)
                         (if (and (variable-bound? variable) (eq? 'unset (ly:output-def-lookup definition name 'unset)))
                             (ly:output-def-set-variable! definition name (variable-ref variable))))
                       (ly:output-def-scope (ly:parser-lookup '$defaultpaper)))
      (let ((global (ly:run-translator music (dump:with-context definition 'Score `((consists ,dump:engraver))))))
        (dump:flush)
        global)))

  ;; A track for each voice, so that two voices on one key stay two notes.
  (define dump:performer (ly:output-def-clone $defaultmidi))
  (dump:with-context dump:performer 'Staff '((remove "Staff_performer")))
  (dump:with-context dump:performer 'Voice '((consists "Staff_performer") (remove "Dynamic_performer")))

  ;; Two liberties of LilyPond's playing would hide the written times. Grace notes take their time from the note
  ;; before, and where that has too little, all that follows is late. A staccato breaks its note's tie.
  (define (dump:in-strict-time music)
    (for-each (lambda (grace) (ly:music-compress (ly:music-property grace 'element) 1/1024))
              (extract-named-music music 'GraceMusic))
    (dump:remeasure (music-filter (negate (music-type-predicate 'articulation-event)) music)))

  (define (dump:perform music)
    (ly:performance-write (ly:format-output (ly:run-translator (dump:in-strict-time music) dump:performer))
                          (format #f "~a/~a.midi" (getenv "DUMP_DIR") dump:printed) ""))

  ;; Many editions give a tempo only to their MIDI output: in its block, or in a score of its own.
  (define (dump:midi-tempo music midi)
    (let ((in-music (find (lambda (setting) (eq? 'tempoWholesPerMinute (ly:music-property setting 'symbol)))
                          (extract-named-music music 'PropertySet)))
          (in-block (find (lambda (change) (and (eq? 'assign (car change)) (eq? 'tempoWholesPerMinute (cadr change))))
                          (ly:context-def-lookup (ly:output-def-lookup midi 'Score) 'property-ops))))
      (dump:write (list 'midiTempo
                        'inBlock (and in-block (ly:moment-main (caddr in-block)))
                        'inMusic (and in-music (ly:moment-main (ly:music-property in-music 'value)))))))

  (define (dump:header header)
    (if (module? header)
        (module-for-each (lambda (name variable)
                           (if (and (variable-bound? variable) (markup? (variable-ref variable)))
                               (dump:write (list 'header 'name name 'text (dump:markup (variable-ref variable))))))
                         header)))

  (define (dump:score score)
    (let* ((definitions (ly:score-output-defs score))
           (layout (if (null? definitions) (ly:parser-lookup '$defaultlayout) (find (negate dump:midi?) definitions)))
           (midi (find dump:midi? definitions))
           (music (ly:score-music score)))
      (when (and layout (ly:music? music) (pair? (extract-named-music music 'NoteEvent)))
        (set! dump:printed (1+ dump:printed))
        (dump:write (list 'score))
        (for-each dump:header (list (ly:parser-lookup '$defaultheader) (ly:score-header score)))
        (dump:engrave (dump:written-out music) layout)
        (dump:perform (dump:written-out music)))
      (if (and midi (ly:music? music)) (dump:midi-tempo music midi))
      (force-output dump:port)))

  (define (dump:music music)
    (if (not (ly:music-property music 'void #f)) (dump:score (scorify-music music))))

  (define toplevel-score-handler dump:score)
  (define toplevel-music-handler dump:music)
  (define (book-score-handler book score) (dump:score score))
  (define (book-music-handler book music) (dump:music music))
  (define bookpart-score-handler book-score-handler)
  (define bookpart-music-handler book-music-handler)
  (define (toplevel-book-handler . book) #f)
  (define default-toplevel-book-handler toplevel-book-handler))
